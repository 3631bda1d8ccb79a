import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CAMERA_CONDITIONS } from '@/dev/camera/simulatedCamera';
import type { SimulatedPhone } from '@/dev/simulatedPhone';

import PanelCheckbox from './PanelCheckbox';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';

type PhoneSectionProps = { phone: SimulatedPhone };

export default function PhoneSection({ phone }: PhoneSectionProps): ReactNode {
  const { appLifecycle, camera, deviceHealth, fileSystem, locationProvider, photoLibrary } = phone;
  return (
    <PanelSection title="Phone">
      <PanelSelect
        label="Thermal state"
        options={['nominal', 'fair', 'serious', 'critical'] as const}
        value={useStore(deviceHealth.store).thermalState}
        onChange={deviceHealth.setThermalState}
      />
      <PanelSelect
        label="Free space (MB)"
        options={[18000, 400, 50, 0]}
        value={useStore(fileSystem.store).freeBytes / 1e6}
        onChange={(freeMegabytes) => fileSystem.store.setState({ freeBytes: freeMegabytes * 1e6 })}
      />
      <PanelSelect
        label="Camera condition"
        options={CAMERA_CONDITIONS}
        value={useStore(camera.store).condition}
        onChange={(condition) => camera.store.setState({ condition })}
      />
      <PanelSelect
        label="Location result"
        options={['fix', 'failure', 'silent'] as const}
        value={useStore(locationProvider.store).behavior}
        onChange={(behavior) => locationProvider.store.setState({ behavior })}
      />
      <PanelCheckbox
        label="Photo library saves fail"
        isChecked={useStore(photoLibrary.store).isFailing}
        onChange={(isFailing) => photoLibrary.store.setState({ isFailing })}
      />
      <PanelCheckbox
        label="App is in the foreground"
        isChecked={useStore(appLifecycle.store).isForeground}
        onChange={appLifecycle.setForeground}
      />
      <button className="panel-button" onClick={() => deviceHealth.emitMemoryPressure()}>
        Send memory pressure
      </button>
    </PanelSection>
  );
}
