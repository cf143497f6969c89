export const page = { title: '{{heading}} · Mendlane', failed: 'Das hat nicht geklappt' } as const;

export const splash = {
  description:
    'Elektronik-Werkstatt finden, buchen, die Reparatur verfolgen und den Servicebericht behalten.',
  noScript: 'Mendlane braucht JavaScript. Schalten Sie es ein und laden Sie die Seite neu.',
  slow: 'Dauert es zu lange? Erneut versuchen',
} as const;

const STILL_SENT = 'Anmeldecodes und Hinweise zu Ihrem Konto kommen weiterhin per E-Mail.';

export const unsubscribe = {
  eyebrow: 'Ihre E-Mail-Einstellungen',
  action: 'Status-E-Mails abbestellen',
  profile: 'Profil öffnen',
  on: {
    heading: 'Status-E-Mails abbestellen?',
    body: 'Wir schreiben Ihnen dann nicht mehr zu Reparaturen, auch nicht bei Rückfragen oder wenn ein Gerät fertig ist. In der App sehen Sie weiterhin alle Neuigkeiten.',
    note: STILL_SENT,
  },
  off: {
    heading: 'Status-E-Mails sind abbestellt',
    body: 'In der App sehen Sie weiterhin alle Neuigkeiten. Im Profil können Sie die E-Mails wieder einschalten.',
    note: STILL_SENT,
  },
  unknown: {
    heading: 'Dieser Link funktioniert nicht',
    body: 'Er ist vielleicht unvollständig oder veraltet. Es wurde nichts geändert.',
    note: 'Status-E-Mails können Sie im Profil abbestellen.',
  },
} as const;
