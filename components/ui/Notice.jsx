import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const NOTICE = 'min-h-12 flex-row items-center gap-3 rounded bg-notice px-4 py-3';

/** Something that needs attention. With `onPress`, the whole notice leads to the fix. */
export function Notice({ title, text, onPress }) {
  const content = (
    <>
      <Icon name="alert-triangle" tone="onNotice" />
      <View className="flex-1">
        <AppText variant="label" tone="onNotice">
          {title}
        </AppText>
        <AppText variant="small" tone="onNotice">
          {text}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" className={NOTICE}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${NOTICE} active:opacity-80`}>
      {content}
      <Icon name="chevron-right" size={20} tone="onNotice" />
    </Pressable>
  );
}
