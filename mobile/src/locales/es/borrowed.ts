export const borrowed = {
  choice: 'Este dispositivo no es mío',
  choiceHelp: 'No guardar nada al cerrar esta pestaña',
  chosen: 'Lee tu correo en otra pestaña y deja esta abierta.',
  label: 'Dispositivo prestado',
  reminder:
    'Si cierras esta pestaña o sales de ella, tu sesión termina y se pierde lo que no hayas enviado. Elimina los archivos que descargues.',
  lend: 'Dejar que otra persona inicie sesión',
  lendHelp: 'Solo en esta pestaña. Tu sesión sigue abierta en este dispositivo.',
};
