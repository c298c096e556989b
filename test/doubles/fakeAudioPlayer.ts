import { EventEmitter } from 'node:events';

/** The part of expo-audio's `AudioPlayer` that the app uses. Like the native object, it throws once released. */
export class FakeAudioPlayer extends EventEmitter {
  duration = 60;
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  isReleased = false;

  constructor(readonly url: string) {
    super();
  }

  private update(changes: Partial<FakeAudioPlayer>) {
    if (this.isReleased) throw new Error('The player was used after its release');
    Object.assign(this, changes);
  }

  play = () => this.update({ playing: true });
  pause = () => this.update({ playing: false });
  release = () => this.update({ isReleased: true });
  seekTo = async (currentTime: number) => this.update({ currentTime });
  setPlaybackRate = (playbackRate: number) => this.update({ playbackRate });

  emitStatus(changes = {}) {
    this.emit('playbackStatusUpdate', { isLoaded: true, currentTime: this.currentTime, error: null, ...changes });
  }
}
