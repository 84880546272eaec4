export const IMAGE_DIRECTORY = 'images';
export const AUDIO_DIRECTORY = 'audio';
export const SESSION_DIRECTORY = 'sessions';

export function getImagePath(imageHash: string): string {
  return `${IMAGE_DIRECTORY}/${imageHash}.jpg`;
}

/** Has no extension, because a clip is M4A or WAV and its record holds only the hash. */
export function getAudioPath(audioHash: string): string {
  return `${AUDIO_DIRECTORY}/${audioHash}`;
}

export function getSessionPath(sessionId: string): string {
  return `${SESSION_DIRECTORY}/${sessionId}.json`;
}
