export const borrowed = {
  choice: 'Das ist nicht mein Computer',
  choiceHelp: 'Nach dem Schließen des Tabs bleibt nichts zurück',
  chosen: 'Lesen Sie Ihre E-Mail in einem anderen Tab und lassen Sie diesen offen.',
  label: 'Fremder Computer',
  reminder:
    'Wenn Sie diesen Tab schließen oder verlassen, werden Sie abgemeldet, und nicht Gesendetes geht verloren. Löschen Sie heruntergeladene Dateien.',
  lend: 'Andere Person anmelden',
  lendHelp: 'Nur in diesem Tab. Sie bleiben auf diesem Computer angemeldet.',
};
