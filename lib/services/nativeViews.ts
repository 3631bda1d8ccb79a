import type { ComponentType } from 'react';

export type DateFieldProps = {
  accessibilityLabel: string;
  value: Date;
  onChange: (value: Date) => void;
};

/** Views that exist only on a phone. */
export type NativeViews = {
  /** Fills its parent, scaling the camera image to cover it. */
  CameraPreview: ComponentType;
  DateField: ComponentType<DateFieldProps>;
};
