import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ContributorBenefits} from '@/components/ContributorBenefits';
import {Text} from '@/components/Text';
import {useSession} from '@/hooks/useSession';

import {HeroCard} from '../components/HeroCard';
import {NotSentRow} from '../components/NotSentRow';

export function GuestSection() {
  const navigation = useNavigation();
  const {isExpired} = useSession();
  return (
    <View>
      <View className="gap-1 bg-hero px-5 pb-[60px] pt-2">
        <Text role="heading" className="font-bold text-headline text-on-hero">
          {isExpired ? 'You’ve been signed out' : 'Help keep the map true'}
        </Text>
        <Text className="text-prose text-on-hero">
          {isExpired
            ? 'Sign in again, and anything still on this phone will be sent.'
            : 'Finding a restroom never needs an account. Adding one does.'}
        </Text>
      </View>
      <HeroCard className="mb-5 gap-2 p-5">
        <ContributorBenefits />
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </HeroCard>
      <NotSentRow />
    </View>
  );
}
