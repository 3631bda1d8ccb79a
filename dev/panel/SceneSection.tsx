import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Scene } from '@/dev/camera/scene';

import PanelCheckbox from './PanelCheckbox';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';

type SceneSectionProps = { scene: Scene };

export default function SceneSection({ scene }: SceneSectionProps): ReactNode {
  const state = useStore(scene.store);
  const { setState } = scene.store;

  function openFile(file: File | undefined): void {
    if (file) scene.openFile(file).catch(() => window.alert(`This browser cannot open ${file.name}.`));
  }

  return (
    <PanelSection title="Scene">
      <label>
        Photo or video
        <input type="file" accept="image/*,video/*" onChange={(event) => openFile(event.target.files?.[0])} />
      </label>
      {state.media ? (
        <button className="panel-button" onClick={() => setState({ media: null })}>
          Use the bundled scene
        </button>
      ) : (
        <>
          <PanelCheckbox
            label="Bird is present"
            isChecked={state.isBirdPresent}
            onChange={(isBirdPresent) => setState({ isBirdPresent })}
          />
          <PanelCheckbox
            label="Bird hops"
            isChecked={state.isBirdHopping}
            onChange={(isBirdHopping) => setState({ isBirdHopping })}
          />
        </>
      )}
      <PanelCheckbox
        label="Eyepiece vignette"
        isChecked={state.hasVignette}
        onChange={(hasVignette) => setState({ hasVignette })}
      />
      <label>
        Light ({state.lightEv} EV)
        <input
          type="range"
          min={-10}
          max={3}
          step={0.5}
          value={state.lightEv}
          onChange={(event) => setState({ lightEv: event.target.valueAsNumber })}
        />
      </label>
      <PanelSelect
        label="Mounting angle"
        options={[0, 90, 180, 270] as const}
        value={state.rotation}
        onChange={(rotation) => setState({ rotation })}
      />
    </PanelSection>
  );
}
