export default {
  invitation: 'Tu invitación',
  checking: 'Revisando tu enlace…',
  welcome: 'Hola, {{name}}',
  choosePassword: 'Elige una contraseña para empezar.',
  signInAs: 'Vas a entrar como',
  replacesUser:
    'Este teléfono tiene abierta la sesión de {{name}}. Si sigues, se cierra. Su trabajo sin enviar se guarda, aunque puede que espere hasta que vuelva a entrar aquí.',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Mínimo {{min}} caracteres.',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  saveAndSignIn: 'Guardar y entrar',
  saving: 'Guardando…',
  savedWithoutCrew: 'Tu contraseña quedó guardada',
  leave: 'Ir a la app',

  changePassword: 'Cambiar contraseña',
  currentPassword: 'Contraseña actual',
  savePassword: 'Guardar contraseña',
  changeHint: 'Tu sesión sigue abierta en este teléfono. En cualquier otro se cierra.',
  passwordChanged: 'Contraseña cambiada',
};
