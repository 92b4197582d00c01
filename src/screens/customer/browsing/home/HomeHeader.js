import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, SearchField, Section } from '../../../../components';
import { useOrigin } from '../../../../hooks/origin';
import AddressSheet from '../../shared/AddressSheet';
import AreaPicker from './AreaPicker';

const HomeHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin, source, failure } = useOrigin();
  const [isChoosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const place = {
    address: origin?.line?.split(',')[0],
    area: origin?.line,
    device: t('browsing.home.currentLocation'),
  }[source];
  const title =
    place ?? t(`browsing.home.${failure ? 'setLocation' : 'locating'}`);

  return (
    <>
      <Header
        eyebrow={
          source === 'address'
            ? t('browsing.home.deliverTo', { label: origin.label })
            : t('browsing.home.near')
        }
        title={title}
        titleLabel={t('browsing.home.changeLocation', { place: title })}
        onTitlePress={() => setChoosing(true)}
      >
        <SearchField
          label={t('browsing.home.search')}
          onPress={() => navigation.navigate('Search', { isTyping: true })}
        />
      </Header>
      <AddressSheet
        visible={isChoosing}
        selectedId={source === 'address' ? origin.id : null}
        onClose={close}
      >
        <Section title={t('browsing.location.elsewhere')}>
          <AreaPicker onChosen={close} />
        </Section>
      </AddressSheet>
    </>
  );
};

export default HomeHeader;
