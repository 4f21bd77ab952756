import { authRoutes } from '@orilla/contract/auth';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useSession } from '../../contexts/SessionContext';
import { useLanguage } from '../useLanguage';
import { useCodeDelivery, type CodeDelivery } from './useCodeDelivery';

interface SignIn {
  delivery: CodeDelivery<string>;
  verifyCode(code: string, email: string): Promise<void>;
}

export function useSignIn(): SignIn {
  const api = useApi();
  const locale = useLanguage();
  const { deviceInfo } = useDevice();
  const startSession = useSession(state => state.startSession);
  const delivery = useCodeDelivery((email: string) =>
    api.request(authRoutes.requestCode, { body: { email, locale } }),
  );

  async function verifyCode(code: string, email: string): Promise<void> {
    const tokens = await api.request(authRoutes.verifyCode, {
      body: { email, code, deviceName: deviceInfo.getModel() },
    });
    await startSession(tokens);
  }

  return { delivery, verifyCode };
}
