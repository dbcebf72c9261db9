import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindNearestCityMutation } from '../../api/account';
import { Button, Notice, PermissionNotice } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { isPermissionDenied } from '../../platform/PlatformError';

/** Two decimals are about a kilometre: an exact position never leaves the device. */
function roundCoordinate(degrees) {
  return Number(degrees.toFixed(2));
}

/** Asks for the device's position, and calls `onLocated({city, country, lat, lng})`. */
export function LocateCityButton({ onLocated }) {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const [findNearestCity] = useFindNearestCityMutation();
  const [status, setStatus] = useState('idle');

  async function locateCity() {
    setStatus('locating');
    try {
      const { lat, lng } = await location.getCurrentPosition();
      const position = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
      const { name, country } = await findNearestCity({ body: position }).unwrap();
      onLocated({ city: name, country, ...position });
      setStatus('idle');
    } catch (error) {
      setStatus(isPermissionDenied(error) ? 'denied' : 'failed');
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('profile.location.use')}
        loading={status === 'locating'}
        onPress={locateCity}
      />
      {status === 'denied' && (
        <PermissionNotice permission="location" message={t('profile.location.denied')} />
      )}
      {status === 'failed' && <Notice tone="warning" message={t('profile.location.notFound')} />}
    </>
  );
}
