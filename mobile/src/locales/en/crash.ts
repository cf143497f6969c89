export const crash = {
  title: 'Something broke on our side',
  text: 'This screen couldn’t be shown. Your repairs and messages are safe.',
  restart: 'Back to the start',
  again:
    'Keeps happening? Clear this device’s saved copies and drafts, then sign in again. Anything marked Pending is kept.',
  reset: 'Clear and sign out',
};

export const download = {
  failed: 'This part of Mendlane didn’t load',
  checkConnection: 'Check your connection, then try again.',
  outdated:
    'Mendlane may have been updated since you opened it. Your drafts are kept if you reload.',
};
