import { create } from 'zustand';
import { FLOATING_BUTTON_SIZE } from '../tokens';

interface ToastLayout {
  shown: boolean;
  height: number;
  /** How far above the window's foot the focused screen keeps room for a toast. */
  bottom: number;
  besideButton: boolean;
}

/** What the toast and the focused screen tell each other, so that a toast never covers a control. */
export const useToastLayout = create<ToastLayout>(() => ({
  shown: false,
  height: FLOATING_BUTTON_SIZE,
  bottom: 0,
  besideButton: false,
}));
