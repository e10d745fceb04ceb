import { Keyboard } from 'react-native';
import { useToast } from '../../hooks/useToast';

export function useUnavailable(): () => void {
  const { toast } = useToast();
  return () => {
    // The toast would lie behind the keyboard.
    Keyboard.dismiss();
    toast('Sign-in unavailable, try again');
  };
}
