import {useState, type FC} from 'react';
import {useStore} from 'zustand';
import type {PermissionName} from '../../../src/services/Permissions';
import type {DeviceState} from '../device/deviceStore';

type DeviceStore = Window['phone']['deviceStore'];

const PERMISSION_NAMES: PermissionName[] = [
  'camera',
  'gallery',
  'notifications',
];

const DeviceSwitches: FC<{store: DeviceStore}> = ({store}) => {
  const {isOffline, isHeldToCamera, blockedPermissions} = useStore(store);

  const renderSwitch = (
    label: string,
    isOn: boolean,
    toggledState: Partial<DeviceState>,
  ) => (
    <label key={label}>
      <input
        type="checkbox"
        checked={isOn}
        onChange={() => store.setState(toggledState)}
      />{' '}
      {label}
    </label>
  );

  return (
    <div className="switches">
      {renderSwitch('Offline', isOffline, {isOffline: !isOffline})}
      {renderSwitch('Held up to the other phone', isHeldToCamera, {
        isHeldToCamera: !isHeldToCamera,
      })}
      {PERMISSION_NAMES.map(name => {
        const isBlocked = blockedPermissions.includes(name);
        return renderSwitch(`Deny ${name}`, isBlocked, {
          blockedPermissions: isBlocked
            ? blockedPermissions.filter(other => other !== name)
            : [...blockedPermissions, name],
        });
      })}
    </div>
  );
};

export const PhoneFrame: FC<{name: string; title: string; email: string}> = ({
  name,
  title,
  email,
}) => {
  const [store, setStore] = useState<DeviceStore>();

  const connectToPhone = (phone?: Window['phone']) => {
    // Only on the first load: a later one is a magic link, which signs in by itself.
    if (!store) {
      phone
        ?.signIn(email)
        .catch(error =>
          console.warn(`Automatic sign-in as ${email} failed`, error),
        );
    }
    setStore(phone?.deviceStore);
  };

  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <iframe
        name={name}
        title={title}
        src="/me"
        allow="camera"
        onLoad={event =>
          connectToPhone(event.currentTarget.contentWindow?.phone)
        }
      />
      {store && <DeviceSwitches store={store} />}
    </section>
  );
};
