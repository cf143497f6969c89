export const photos = {
  title: 'Fotos',
  tally: '{{number}} von {{total}}',
  name: 'Foto {{number}} von {{total}}',
  add: 'Foto hinzufügen',
  remove: 'Foto {{number}} entfernen',
  camera: 'Foto aufnehmen',
  library: 'Aus der Galerie wählen',
  cancel: 'Abbrechen',
  privacy: 'Fotos werden ohne Standort gesendet.',
  intakeHint: 'Halten Sie vorhandene Schäden fest. Auch der Kunde sieht diese Fotos.',
  sending: 'Foto wird gesendet',
  failed: 'Foto nicht geladen',
  reload: 'Foto {{number}} ließ sich nicht laden. Erneut versuchen',
  retry: 'Erneut',
  denied: 'Mendlane hat keinen Zugriff auf Ihre Kamera oder Ihre Fotos.',
  settings: 'In den Einstellungen erlauben',
  viewer: {
    title: 'Fotoansicht',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    zoom: '{{percent}}\u00a0%',
    previewOnly: 'Das ist eine Vorschau. Das Original ließ sich nicht laden.',
  },
  problem: {
    tooMany: 'Es ist nur Platz für {{most}} Fotos. Die übrigen wurden weggelassen.',
    tooLarge: 'Das Foto ist auch verkleinert größer als {{megabytes}} MB. Wählen Sie ein anderes.',
    unreadable: 'Die Datei lässt sich nicht als Foto lesen. Wählen Sie ein JPEG oder PNG.',
    notSaved:
      'Das Foto ließ sich nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    noCamera:
      'Die Kamera ließ sich nicht öffnen. Versuchen Sie es erneut oder wählen Sie aus der Galerie.',
  },
};

export const logo = {
  title: 'Logo',
  name: 'Ihr Logo',
  add: 'Logo hinzufügen',
  remove: 'Logo entfernen',
};
