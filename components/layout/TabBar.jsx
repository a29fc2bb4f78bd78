import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { iconSizes, maxFontScales, radii, sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import PressableScale from "../common/PressableScale";

/** The tab navigator's bar. Each screen's options give its title and a Lucide tabBarIcon. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          route={route}
          navigation={navigation}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.tabBarIcon}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}

const Tab = memo(function Tab({ route, navigation, title, icon, isSelected }) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? "onPrimaryContainer" : "textSecondary";

  const selectTab = () => {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (isSelected) return;
    haptics.playSelection();
    navigation.navigate(route.name, route.params);
  };

  return (
    <PressableScale
      role="tab"
      accessibilityLabel={title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={selectTab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={iconSizes.bar} color={color} />
      </View>
      <AppText
        variant={isSelected ? "chip" : "caption"}
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {title}
      </AppText>
    </PressableScale>
  );
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radii.large,
      borderTopRightRadius: radii.large,
      backgroundColor: colors.surface,
      boxShadow: `0px -1px 0px ${colors.border}`
    },
    tab: { flex: 1, alignItems: "center", gap: 2, minHeight: sizes.tabBar, paddingTop: spacing.sm },
    indicator: {
      alignItems: "center",
      justifyContent: "center",
      width: 60,
      height: 30,
      overflow: "hidden",
      borderRadius: radii.full
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer }
  });
