import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, TextLink } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getFolderName, listAncestorPaths, ROOT_PATH } from '../folderPaths';

export function Breadcrumbs({ path }) {
  const navigation = useNavigation();

  function openAncestor(ancestorPath) {
    const { routes, index } = navigation.getState();
    const ancestorIndex = routes.findIndex((route) => route.params?.path === ancestorPath);
    if (ancestorPath === ROOT_PATH) openRoute('Documents');
    else if (ancestorIndex >= 0) navigation.pop(index - ancestorIndex);
    // The ancestors of a folder that was just moved are not in the stack.
    else navigation.setParams({ path: ancestorPath });
  }

  return (
    <View style={styles.breadcrumbs}>
      {listAncestorPaths(path).map((ancestorPath) => (
        <Fragment key={ancestorPath}>
          <TextLink
            label={getFolderName(ancestorPath)}
            style={styles.name}
            onPress={() => openAncestor(ancestorPath)}
          />
          <Icon name="chevron-right" tone="neutral" size={18} />
        </Fragment>
      ))}
      <Text variant="strong" tone="neutral" style={styles.name}>
        {getFolderName(path)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingHorizontal: 2,
  },
  name: { maxWidth: '100%' },
});
