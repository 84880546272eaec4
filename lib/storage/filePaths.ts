export function getImagePath(imageHash: string): string {
  return `images/${imageHash}.jpg`;
}
