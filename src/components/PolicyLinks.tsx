import { openBrowserAsync } from 'expo-web-browser';
import { useApp } from '../context/AppContext';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { Row } from './Layout';

export function PolicyLinks() {
  const { apiUrl } = useApp().platform;
  const { toastError } = useToast();
  const open = (page: string) => void openBrowserAsync(`${apiUrl}/${page}`).catch(toastError);
  return (
    <Row wrap gap="none">
      <Button grow look="link" label="Privacy policy" onPress={() => open('privacy')} />
      <Button grow look="link" label="Terms of use" onPress={() => open('terms')} />
    </Row>
  );
}
