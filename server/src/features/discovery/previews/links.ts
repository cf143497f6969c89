export const shopsUrl = (publicUrl: string): string => new URL('/app/shops', publicUrl).href;
