/** MapLibre needs WebGL 2. */
export function canDrawStreets() {
  const context = document.createElement('canvas').getContext('webgl2');
  // A page may hold only a few contexts at once.
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}
