import type { IconTileProps } from '@/components/ui/IconTile';
import { PRECISION_EXACT, PRECISION_OFF, type ChoiceSettingName, type Settings } from '@/lib/settings/settings';

/** `shortLabel` replaces `label` in the Settings list. */
export type Choice<Value> = { value: Value; label: string; shortLabel?: string; description: string };

type ChoiceSetting<Value> = { title: string; icon: IconTileProps; explanation: string; choices: Choice<Value>[] };

export const CHOICE_SETTINGS: { [Name in ChoiceSettingName]: ChoiceSetting<Settings[Name]> } = {
  prerollSeconds: {
    title: 'Before I press',
    icon: { name: 'play-back', color: 'emerald-600' },
    explanation:
      'Earlier photos are frames of video, so they are smaller than a full photo. The camera uses more battery while this is on.',
    choices: [
      { value: 0, label: 'None', description: 'One full-resolution photo' },
      { value: 2, label: '2 seconds', shortLabel: '2 s', description: 'Best for take-offs' },
      { value: 5, label: '5 seconds', shortLabel: '5 s', description: 'Time to notice and react' },
      { value: 10, label: '10 seconds', shortLabel: '10 s', description: 'Longest, for displays and dives' },
    ],
  },
  prerollOutput: {
    title: 'Pre-roll output',
    icon: { name: 'copy', color: 'sky-500' },
    explanation:
      'What a press saves while Before I press is on. It is the same as the Photos and Clip switch on the camera.',
    choices: [
      { value: 'photos', label: 'Photos', description: 'The ten sharpest earlier frames, and the moment you pressed' },
      { value: 'clip', label: 'Clip', description: 'The seconds before you pressed, and three more' },
    ],
  },
  clipResolution: {
    title: 'Clip resolution',
    icon: { name: 'videocam', color: 'red-500' },
    explanation:
      'This also sets the size of photos from before the press. A hot phone records at 1080p at most until it cools.',
    choices: [
      { value: '720', label: '720p', description: 'Smallest files, coolest phone' },
      { value: '1080', label: '1080p', description: 'Sharp, and easy to share' },
      { value: '4K', label: '4K', description: 'Most feather detail, largest files' },
    ],
  },
  slowestShutterS: {
    title: 'Slowest shutter',
    icon: { name: 'speedometer', color: 'orange-500' },
    explanation:
      'As the light falls, ISO rises first. The shutter goes slower than this only at the highest ISO, and an amber chip tells you.',
    choices: [
      { value: 1 / 2000, label: '1/2000 s', description: 'Freezes wingbeats, in full sun' },
      { value: 1 / 1000, label: '1/1000 s', description: 'Flight and take-offs' },
      { value: 1 / 500, label: '1/500 s', description: 'Restless birds, or a windy day' },
      { value: 1 / 250, label: '1/250 s', description: 'Most perched birds' },
      { value: 1 / 125, label: '1/125 s', description: 'Calm birds under cloud' },
      { value: 1 / 60, label: '1/60 s', description: 'Still birds in shade' },
      { value: 1 / 30, label: '1/30 s', description: 'Dawn and dusk, with a remote' },
      { value: 1 / 15, label: '1/15 s', description: 'Roosting birds, on a solid tripod' },
    ],
  },
  precisionM: {
    title: 'Location precision',
    icon: { name: 'location', color: 'indigo-500' },
    explanation:
      'Your position is rounded before it is stored, and is never written into a photo or clip. A change applies to new captures.',
    choices: [
      { value: PRECISION_OFF, label: 'Off', description: 'No location is taken' },
      { value: PRECISION_EXACT, label: 'Exact', description: 'Not rounded. Take care near nests' },
      { value: 50, label: '50 m', description: 'Which hide or hedge' },
      { value: 200, label: '200 m', description: 'Which field or shore' },
      { value: 1000, label: '1 km', description: 'Which reserve' },
      { value: 5000, label: '5 km', description: 'Only the area, for sensitive species' },
    ],
  },
};
