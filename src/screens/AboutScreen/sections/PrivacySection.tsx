import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';

const TOPICS = [
  {
    icon: MapPin,
    title: 'Your location',
    text: 'It’s sent to Loopin only to find restrooms near you, and is neither stored nor logged there. The same goes for a route file.',
  },
  {
    icon: Globe,
    title: 'What is public',
    text: 'Your display name and rank, with the pins, notes and stories that you add.',
  },
  {
    icon: Mail,
    title: 'Your email',
    text: 'It’s used only to send your sign-in code. Other users never see it.',
  },
  {
    icon: Lock,
    title: 'Encrypted, and not shared',
    text: 'Everything travels encrypted. We don’t sell your data or share it with anyone.',
  },
  {
    icon: MapIcon,
    title: 'The map',
    text: 'Map images are stored in the app. On Android, Google’s map component draws them, and sends Google device details, your IP address, map interactions and crash reports. Directions hand the destination to your maps app.',
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    text: 'Delete your account in your profile. It happens at once, and backups expire within 30 days. Your pins stay, without your name.',
  },
];

export function PrivacySection() {
  return (
    <View className="gap-4 p-5">
      <Text role="heading" className="font-bold text-section">
        Privacy
      </Text>
      {TOPICS.map(({icon, title, text}) => (
        <View accessible key={title} className="flex-row gap-3">
          <Icon source={icon} size={22} color="primary" />
          <View className="flex-1">
            <Text className="font-semibold text-prose">{title}</Text>
            <Text className="text-label text-text-secondary">{text}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
