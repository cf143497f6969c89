export async function jpegOnWhite({ width, height, rgba, savedBytes = 0 }) {
  const picture = { format: 'jpeg', width, height, rgba, ground: rgba && 'white' };
  return new TextEncoder().encode(JSON.stringify(picture).padEnd(savedBytes));
}
