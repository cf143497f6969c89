export const common = { appName: 'Mendlane' };
