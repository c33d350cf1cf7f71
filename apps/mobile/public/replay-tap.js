// Runs on the audio thread, and posts its input to the page in blocks. See src/device/replay/browser.
registerProcessor(
  'replay-tap',
  class extends AudioWorkletProcessor {
    constructor({ processorOptions }) {
      super();
      this.samples = new Float32Array(processorOptions.samplesPerPacket);
      this.filled = 0;
      this.sec = 0;
    }

    process([[heard]], [[silence]]) {
      if (this.filled === 0) this.sec = currentTime;
      // With nothing connected there is no channel, and the time passes in silence.
      this.samples.set(heard ?? silence, this.filled);
      this.filled = (this.filled + silence.length) % this.samples.length;
      if (this.filled === 0) this.port.postMessage({ samples: this.samples, sec: this.sec });
      return true;
    }
  },
);
