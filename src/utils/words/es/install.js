export default {
  title: 'Primero instala la app',
  why: 'En la pantalla de inicio abre sin señal y cuida tu trabajo. El navegador puede borrar lo que no se haya enviado.',
  share: 'Toca Compartir. Puede estar en el botón •••.',
  add: 'Elige “Agregar a Inicio” y luego Agregar.',
  open: 'Abre Lawn Crew desde tu pantalla de inicio e inicia sesión ahí.',
  notListed: '¿No lo encuentras? Abre esta página en Safari.',
  stay: 'Seguir en el navegador',
  otherTab: 'Lawn Care Crew está abierta en otra pestaña. Ciérrala para usar la app aquí.',
  businessAccount: 'Entrar con tu cuenta de la empresa',
};
