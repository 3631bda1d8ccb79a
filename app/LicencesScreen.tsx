import { useState, type ReactNode } from 'react';

import licences from '@/assets/licences.json';
import AppText from '@/components/ui/AppText';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import Sheet from '@/components/ui/Sheet';
import StackScreen from '@/components/ui/StackScreen';
import tw from '@/components/ui/tw';

export default function LicencesScreen(): ReactNode {
  const [sheet, setSheet] = useState({ isOpen: false, licence: licences[0] });
  return (
    <StackScreen title="Licences">
      <Group title="Eyering is built with">
        {licences.map((licence) => (
          <Row
            key={licence.name}
            title={licence.name}
            subtitle={licence.identifier}
            onPress={() => setSheet({ isOpen: true, licence })}
          />
        ))}
      </Group>
      <Sheet title={sheet.licence.name} isOpen={sheet.isOpen} onClose={() => setSheet({ ...sheet, isOpen: false })}>
        <AppText selectable style={tw`px-1.5 text-caption text-gray-600`}>
          {sheet.licence.text}
        </AppText>
      </Sheet>
    </StackScreen>
  );
}
