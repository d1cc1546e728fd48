declare global {
  interface Window {
    /** The machine time at which each uncancelled sound is scheduled to be audible. */
    soundTimes: Map<AudioBufferSourceNode, number>;
  }
}

/** Runs in the page, before the app loads. */
export function installSoundRecorder(): void {
  const { prototype } = AudioBufferSourceNode;
  const { start, stop } = prototype;
  window.soundTimes = new Map();
  prototype.start = function (startTime = 0) {
    const { contextTime = 0, performanceTime = 0 } = (
      this.context as AudioContext
    ).getOutputTimestamp();
    window.soundTimes.set(
      this,
      performance.timeOrigin +
        performanceTime +
        1000 * (startTime - contextTime),
    );
    start.call(this, startTime);
  };
  prototype.stop = function () {
    window.soundTimes.delete(this);
    stop.call(this);
  };
}

/** Runs in the page. */
export function listSoundTimes(): number[] {
  return [...window.soundTimes.values()];
}
