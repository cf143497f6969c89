// Runs on import: the app's code has just come, and the line is free until it asks for shops.
for (const family of ['PlusJakartaSans_400Regular', 'ionicons']) {
  document.fonts.load(`1em ${family}`).catch(() => undefined);
}
