import appConfig from '../../../app.json';
import { getApiUrl } from '../../api/client';
import BrandHeading from '../../components/auth/BrandHeading';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';

const PRIVACY_ROWS = [
  {
    icon: 'email-heart-outline',
    tone: 'accent',
    title: 'By invitation only',
    subtitle: 'Nothing is public. Parents choose who joins, and who sees each memory.',
  },
  {
    icon: 'lock-outline',
    tone: 'note',
    title: 'The baby book is for parents',
    subtitle: 'Answers, growth and vaccinations are never shown to family or friends.',
  },
  {
    icon: 'map-marker-off-outline',
    tone: 'success',
    title: 'No locations',
    subtitle: 'Where a photo or video was taken is removed before it’s stored.',
  },
  {
    icon: 'eye-off-outline',
    tone: 'primary',
    title: 'No adverts, no tracking',
    subtitle:
      'The app talks only to the server below. Whoever runs it stores your albums and your email address or number.',
  },
  {
    icon: 'package-variant',
    tone: 'warning',
    title: 'Yours to take or delete',
    subtitle: 'Parents can export a whole album, or delete it for good, at any time.',
  },
];

const AboutScreen = () => (
  <Screen offlineMessage={OFFLINE_MESSAGES.local} title="About and privacy">
    <BrandHeading />
    <SectionTitle>Your privacy</SectionTitle>
    <ListCard>
      {PRIVACY_ROWS.map((row) => (
        <ListRow key={row.title} {...row} />
      ))}
    </ListCard>
    <SectionTitle>This app</SectionTitle>
    <ListCard>
      <ListRow title="Version" subtitle={appConfig.expo.version} />
      <ListRow title="Server" subtitle={getApiUrl()} />
      <ListRow
        title="Growth and vaccinations"
        subtitle="Percentiles use the WHO Child Growth Standards. Charts and schedules are a record for you, not medical advice."
      />
    </ListCard>
  </Screen>
);

export default AboutScreen;
