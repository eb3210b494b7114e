export default {
  title: 'Enviando tu trabajo',
  text: 'Las fotos y las paradas terminadas se están enviando a la oficina.',
};
