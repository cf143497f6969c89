export const crash = {
  title: 'Tuvimos un problema',
  text: 'No se pudo mostrar esta pantalla. Tus reparaciones y mensajes están a salvo.',
  restart: 'Volver al inicio',
  again:
    '¿Sigue pasando? Borra las copias y los borradores de este dispositivo y vuelve a iniciar sesión. Lo marcado como “Pendiente” se conserva.',
  reset: 'Borrar y cerrar sesión',
};

export const download = {
  failed: 'Esta parte de Mendlane no se cargó',
  checkConnection: 'Revisa tu conexión y vuelve a intentarlo.',
  outdated:
    'Puede que Mendlane se haya actualizado desde que entraste. Si recargas, tus borradores se conservan.',
};
