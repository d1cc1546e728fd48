import { RestartableTimer } from '../../primitives/restartableTimer';
import type { Services } from '../../types/services';

/** Lets the cue's own sound finish first. */
const SPEECH_DELAY_MS = 550;

/** Speaks the latest phase change. A newer one replaces it, so no backlog can build. */
export class CueSpeaker {
  private readonly timer: RestartableTimer;
  /** Null while nothing is waiting or being spoken. */
  private text: string | null = null;

  constructor(
    private readonly services: Pick<Services, 'scheduler' | 'speech'>,
  ) {
    this.timer = new RestartableTimer(services.scheduler, () =>
      services.speech?.speakText(this.text ?? ''),
    );
  }

  scheduleSpeech(text: string): void {
    this.stop();
    this.text = text;
    this.timer.start(SPEECH_DELAY_MS);
  }

  stop(): void {
    if (this.text !== null) {
      this.text = null;
      this.timer.stop();
      this.services.speech?.stopSpeaking();
    }
  }
}
