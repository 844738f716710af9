const TONE_SECONDS = 0.25;
/** A tone that starts or ends at full volume clicks. */
const FADE_SECONDS = 0.01;
const VOLUME = 0.4;

/** The frequency of each tone in Hz. 0 is a pause. */
const SOUNDS = {
  newAlert: [960, 770, 960, 770, 960, 770, 0, 0],
  connectionLost: [440, 0, 330, 0, 0, 0, 0, 0, 0, 0, 0, 0],
};

export type AlarmSound = keyof typeof SOUNDS;

export interface Alarm {
  /** Returns a function that stops the sound. */
  playSound: (sound: AlarmSound, options: { isRepeating: boolean }) => () => void;
  /** Browsers block audio until the user has clicked or typed in the page. */
  isBlocked: () => boolean;
  /** Has an effect only after such a gesture. */
  unblockAudio: () => void;
  /** Returns an unsubscribe function. */
  subscribe: (onBlockedChange: () => void) => () => void;
}

/** The audio thread repeats a sound, so the throttled timers of a hidden tab do not interrupt it. */
export function createAlarm(): Alarm {
  let audioContext: AudioContext | undefined;

  function getContext(): AudioContext {
    audioContext ??= new AudioContext();
    return audioContext;
  }

  return {
    playSound(sound, { isRepeating }) {
      const context = getContext();
      const source = new AudioBufferSourceNode(context, {
        buffer: renderTones(context, SOUNDS[sound]),
        loop: isRepeating,
      });
      source.connect(context.destination);
      source.start();
      return () => source.stop();
    },
    isBlocked: () => getContext().state !== 'running',
    unblockAudio: () => void getContext().resume(),
    subscribe(onBlockedChange) {
      getContext().addEventListener('statechange', onBlockedChange);
      return () => getContext().removeEventListener('statechange', onBlockedChange);
    },
  };
}

function renderTones({ sampleRate }: AudioContext, frequencies: number[]): AudioBuffer {
  const toneLength = Math.round(TONE_SECONDS * sampleRate);
  const buffer = new AudioBuffer({ sampleRate, length: toneLength * frequencies.length });
  frequencies.forEach((frequency, toneIndex) => {
    const samples = Float32Array.from({ length: toneLength }, (_, sampleIndex) => {
      const seconds = sampleIndex / sampleRate;
      const envelope = Math.min(1, seconds / FADE_SECONDS, (TONE_SECONDS - seconds) / FADE_SECONDS);
      return VOLUME * envelope * Math.sin(2 * Math.PI * frequency * seconds);
    });
    buffer.copyToChannel(samples, 0, toneIndex * toneLength);
  });
  return buffer;
}
