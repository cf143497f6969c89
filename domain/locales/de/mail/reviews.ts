export const reviewMail = {
  request: {
    text: 'Wie zufrieden sind Sie mit {{shop}}? Ihre Bewertung hilft anderen bei der Wahl.',
    label: 'Bewertung schreiben',
  },
  written: {
    heading: 'Neue Bewertung',
    body: '{{customer}} hat die Reparatur ({{device}}) bewertet. Ihre Werkstatt kann öffentlich antworten.',
    button: 'Lesen und antworten',
  },
  stars: '{{name}}, {{stars}} von 5',
  replied: {
    heading: 'Antwort auf Ihre Bewertung',
    body: '{{shop}} hat auf Ihre Bewertung geantwortet. Beides steht öffentlich auf der Seite der Werkstatt.',
    button: 'Bewertung ansehen',
  },
} as const;
