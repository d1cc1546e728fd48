import { deferComponent } from './deferComponent';

export const DeferredQrCode = deferComponent(
  async () => (await import('./QrCode')).QrCode,
);
