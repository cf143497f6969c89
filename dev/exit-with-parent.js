// Loaded into the server's process, so that it cannot outlive a parent that was killed outright.
process.once('disconnect', () => process.exit(1));
process.channel?.unref();
