const CAN_TURN_OFF = 'Status-E-Mails können Sie im Profil abbestellen.';

export const teamMail = {
  unnamedOwner: 'Der Inhaber',
  invite: {
    subject: 'Einladung ins Team von {{shop}} auf Mendlane',
    heading: 'Kommen Sie ins Team',
    body: '{{name}} lädt Sie ein, in Mendlane an den Reparaturen dieser Werkstatt mitzuarbeiten. Melden Sie sich dazu innerhalb von {{days}} Tagen mit dieser E-Mail-Adresse an.',
    button: 'Einladung ansehen',
    footnote:
      'Wenn Sie diese Werkstatt nicht kennen, können Sie diese E-Mail ignorieren. Solange Sie nicht beitreten, passiert nichts.',
  },
  owner: {
    subject: 'Sie sind jetzt Inhaber von {{shop}} auf Mendlane',
    heading: 'Die Werkstatt liegt in Ihren Händen',
    body: '{{shop}} ist auf Sie übergegangen. Sie können jetzt Angaben, Öffnungszeiten und Team ändern. Bitte prüfen Sie Name und Telefonnummer: Es könnten noch die des bisherigen Inhabers sein.',
    button: 'Werkstatt prüfen',
    footnote: 'Diese E-Mail geht an jeden neuen Inhaber, auch wenn Status-E-Mails abbestellt sind.',
  },
  joined: {
    subject: '{{name}} ist jetzt im Team von {{shop}}',
    heading: 'Ihr Team ist gewachsen',
    body: '{{name}} hat die Einladung angenommen und kann jetzt die Reparaturen der Werkstatt sehen und bearbeiten.',
    button: 'Team ansehen',
    footnote: CAN_TURN_OFF,
  },
  left: {
    subject: '{{name}} hat {{shop}} verlassen',
    heading: 'Jemand hat Ihr Team verlassen',
    body: '{{name}} hat das Team verlassen und sieht die Reparaturen der Werkstatt nicht mehr. Die bisherigen Einträge bleiben erhalten.',
    button: 'Team ansehen',
    footnote: CAN_TURN_OFF,
  },
  removed: {
    subject: 'Sie sind nicht mehr im Team von {{shop}}',
    heading: 'Sie sind nicht mehr im Team',
    body: 'Der Inhaber von {{shop}} hat Sie in Mendlane aus dem Team entfernt. Ihr Name bleibt bei Ihren Arbeiten stehen, und Ihr Konto gehört weiter Ihnen. Kommt das überraschend, bitten Sie um eine neue Einladung.',
    footnote: CAN_TURN_OFF,
  },
} as const;
