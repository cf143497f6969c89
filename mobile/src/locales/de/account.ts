export const welcome = {
  find: {
    title: 'Eine gute Werkstatt, gleich um die Ecke',
    text: 'Sehen Sie, wer Ihr Gerät repariert, wann geöffnet ist und wie lange es dauert.',
    first: 'In der Nähe',
    second: 'Jetzt geöffnet',
  },
  follow: {
    title: 'Jeder Schritt im Blick, ganz ohne Anruf',
    text: 'In einer Minute buchen, alles mitverfolgen und der Werkstatt bis zur Abholung schreiben.',
    first: 'In Arbeit',
    second: 'Abholbereit',
  },
  keep: {
    title: 'Jede Reparatur, dauerhaft belegt',
    text: 'Was gemacht wurde, von wem und zu welchem Preis: jederzeit griffbereit.',
    first: 'Nicht änderbar',
    second: 'Gut verwahrt',
  },
  slide: 'Seite {{step}} von {{total}}. Nächste anzeigen',
  start: 'Werkstatt finden',
};

export const signIn = {
  title: 'Anmelden',
  emailQuestion: 'Wie lautet Ihre E-Mail?',
  emailHelp: 'Wir senden Ihnen einen Anmeldecode. Neu hier? Derselbe Code eröffnet Ihr Konto.',
  email: 'E-Mail-Adresse',
  emailExample: 'name@example.com',
  noPassword: 'Sie brauchen kein Passwort, und wir schreiben Ihnen nur zu Ihren Reparaturen.',
  sendCode: 'Code senden',
  codeQuestion: 'Schauen Sie in Ihr Postfach',
  codeHelp:
    'Geben Sie den Code ein, den wir an {{email}} gesendet haben. Er gilt {{minutes}} Minuten.',
  code: 'Anmeldecode',
  verify: 'Anmelden',
  resend: 'Neuen Code senden',
  resendIn: 'Neuer Code in {{time}}',
  otherAddress: 'Andere E-Mail-Adresse',
  resent: 'Ein neuer Code ist unterwegs',
  retryIn: 'Neuer Versuch in {{time}}',
  usedUp: {
    title: 'Keine Versuche mehr für diesen Code',
    text: 'Nach {{tries}} Fehlversuchen gilt er nicht mehr. Lassen Sie sich einen neuen senden.',
  },
  ended: 'Ihre Sitzung ist beendet',
  paused: {
    title: 'Bitte warten Sie kurz',
    send: 'Es wurden zu oft Codes angefordert. Nach Ablauf der Wartezeit bekommen Sie wieder einen.',
    verify:
      'Es gab zu viele falsche Codes. Nach Ablauf der Wartezeit können Sie es erneut versuchen.',
  },
};

export const role = {
  title: 'Ihr Konto',
  question: 'Was führt Sie zu uns?',
  help: 'Sie können das ändern, bis Sie eine Reparatur buchen oder eine Werkstatt einrichten.',
  customer: { title: 'Ich bin Kunde', text: 'Werkstatt finden, Reparatur buchen und verfolgen.' },
  staff: { title: 'Ich habe eine Werkstatt', text: 'Werkstatt eintragen und Anfragen bearbeiten.' },
  name: 'Ihr Name',
  nameHint: 'Damit bei einer Reparatur alle wissen, mit wem sie sprechen.',
};

export const profile = {
  title: 'Profil',
  customer: 'Kundenkonto',
  staff: 'Geschäftskonto',
  details: 'Ihre Angaben',
  name: 'Name',
  phone: 'Telefonnummer',
  phoneHint: 'Nur für Werkstätten sichtbar, bei denen Sie buchen.',
  account: 'Konto',
  switchTo: { customer: 'Zum Kundenkonto wechseln', staff: 'Zum Geschäftskonto wechseln' },
  switchHint: 'Möglich, bis Sie eine Reparatur oder Werkstatt haben',
  signOut: 'Abmelden',
  signOutQuestion: 'Abmelden?',
  signOutHelp:
    'Gespeicherte Reparaturen werden von diesem Gerät entfernt. Nach der Anmeldung sind sie wieder da, Ihre Entwürfe aber nicht.',
};

export const sessions = {
  title: 'Angemeldete Geräte',
  help: 'Wo Sie angemeldet sind',
  thisDevice: 'Dieses Gerät',
  otherDevices: 'Andere Geräte',
  unknown: 'Unbekanntes Gerät',
  browserOn: '{{browser}} auf {{system}}',
  kind: { app: 'Mendlane-App', browser: 'Browser' },
  inUse: 'Gerade aktiv',
  signedIn: 'Angemeldet am {{day}}',
  signedIn_relative: 'Angemeldet {{day}}',
  lastUsed: 'Zuletzt am {{age}} aktiv',
  lastUsed_relative: 'Zuletzt {{age}} aktiv',
  none: 'Keine anderen Geräte',
  noneHelp: 'Sie sind nur hier angemeldet.',
  advice:
    'Ihr Handy oder Laptop bleibt in der Werkstatt? Melden Sie das Gerät hier ab. Nach {{days}} Tagen ohne Nutzung geschieht das automatisch.',
  one: {
    action: '{{name}} abmelden',
    question: '{{name}} abmelden?',
    help: 'Der Zugriff endet sofort. Die dort gespeicherten Reparaturen werden bei der nächsten Verbindung entfernt.',
    done: 'Gerät abgemeldet',
  },
  others: {
    action: 'Alle anderen abmelden',
    question: 'Alle anderen Geräte abmelden?',
    help: 'Deren Zugriff endet sofort. Hier bleiben Sie angemeldet.',
    done: 'Andere Geräte abgemeldet',
  },
};
