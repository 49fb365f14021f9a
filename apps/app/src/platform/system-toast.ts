import { toast } from 'burnt';

type SystemToast = (message: string, kind: 'done' | 'fault') => void;

/** The phone's own toast, with its haptic tap. */
export const systemToast: SystemToast | undefined = (title, kind) => {
  void toast(
    kind === 'done' ? { title, preset: 'done', haptic: 'success' } : { title, preset: 'error', haptic: 'error' },
  );
};
