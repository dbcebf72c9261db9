import { useTranslation } from 'react-i18next';

import { Notice, PermissionNotice } from '../../components';
import { getErrorMessage } from '../../i18n';

function DeviceNotice({ device, errorCode, peerName }) {
  const { t } = useTranslation();
  if (errorCode === 'permission_denied') {
    const message = t(`calls.${device}.denied`, { name: peerName });
    return <PermissionNotice permission={device} message={message} />;
  }
  return errorCode ? <Notice tone="warning" message={t(`calls.${device}.failed`)} /> : null;
}

/** Says why a device does not work, or why the server refused the call. */
export function CallNotices({ call }) {
  const peerName = call.peer.name;
  return (
    <>
      {call.error && <Notice tone="warning" message={getErrorMessage(call.error)} />}
      <DeviceNotice device="camera" errorCode={call.cameraError} peerName={peerName} />
      <DeviceNotice device="microphone" errorCode={call.microphoneError} peerName={peerName} />
    </>
  );
}
