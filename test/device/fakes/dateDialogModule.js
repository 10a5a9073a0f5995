import { never } from './user';

/** Android's date or time dialog; they differ in the action that they report. */
export function createDateDialogModule(user, action) {
  return {
    async open() {
      if (user.answer === 'wait') await never();
      return user.answer === 'accept'
        ? { action, timestamp: user.date.getTime(), utcOffset: 0 }
        : { action: 'dismissedAction' };
    },
    dismiss: async () => false,
  };
}
