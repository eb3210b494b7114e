import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { signInLinks } from '../device/signInLinks';
import { createBusinessSignIn } from './businessSignIn.js';
import { useServices } from './hooks.js';

export function useBusinessSignIn() {
  const services = useServices();
  const [signIn] = useState(() => createBusinessSignIn(services, signInLinks));
  useEffect(() => signIn.watch(), [signIn]);
  return { ...useStore(signIn.store), start: signIn.start, forgetProblem: signIn.forgetProblem };
}
