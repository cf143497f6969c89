export const crash = {
  title: 'Bei uns ging etwas schief',
  text: 'Diese Ansicht ließ sich nicht anzeigen. Ihre Reparaturen und Nachrichten sind sicher.',
  restart: 'Zurück zum Start',
  again:
    'Passiert das öfter? Löschen Sie die Kopien und Entwürfe auf diesem Gerät und melden Sie sich neu an. Was als „Ausstehend“ markiert ist, bleibt erhalten.',
  reset: 'Löschen und abmelden',
};

export const download = {
  failed: 'Dieser Teil von Mendlane ließ sich nicht laden',
  checkConnection: 'Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  outdated:
    'Vielleicht wurde Mendlane inzwischen aktualisiert. Ihre Entwürfe bleiben beim Neuladen erhalten.',
};
