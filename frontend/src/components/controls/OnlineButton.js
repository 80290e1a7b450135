import { Button } from './Button';
import { useIsOnline } from '../../stores/connectionStore';

/** A button that leads to a request, and is therefore disabled while the phone is offline. */
export function OnlineButton({ disabled, ...props }) {
  const isOnline = useIsOnline();
  return <Button disabled={disabled || !isOnline} {...props} />;
}
