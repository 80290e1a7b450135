import { OnlineButton } from './OnlineButton';
import { useAction } from '../feedback/useAction';

/** A button for a request that needs no form. See `useAction`. */
export function ActionButton({ onPress, confirmation, successMessage, ...props }) {
  const action = useAction(onPress, { confirmation, successMessage });
  return <OnlineButton isLoading={action.isRunning} onPress={action.run} {...props} />;
}
