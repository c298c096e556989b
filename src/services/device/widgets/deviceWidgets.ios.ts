import { mapValues } from 'es-toolkit';
import { createWidget } from 'expo-widgets';
import { reportUnexpectedError } from '@/services/errorReporting';
import { buildUnlinkedWidgetContent } from '@/services/unlinkedWidgetContent';
import type { WidgetServices } from '@/services/widgets';
import { applyAlpha, getIdentityColor, THEMES } from '@/theme/palette';
import { IosWidgetLayout, type IosWidgetProps } from './iosLayout';

const WIDGET_NAMES = ['QuickDial', 'Leads', 'Visitors'] as const;

function buildWidgetProps(widget: NonNullable<IosWidgetProps['widget']>): IosWidgetProps {
  const schemes = mapValues(THEMES, (theme) => {
    const identityColors = (widget.members ?? []).map(({ name }) => getIdentityColor(theme, name));
    return {
      colors: theme.colors,
      avatars: identityColors.map((text) => ({ text, fill: applyAlpha(text, theme.avatarAlpha) })),
    };
  });
  return { widget, schemes };
}

export function createDeviceWidgets(): WidgetServices {
  const widgets = WIDGET_NAMES.map((name) => ({ name, nativeWidget: createWidget(name, IosWidgetLayout) }));

  // Until the first link, nothing else gives a widget its content.
  for (const { name, nativeWidget } of widgets) {
    nativeWidget
      .getTimeline()
      .then((entries) => {
        if (entries.length === 0) nativeWidget.updateSnapshot(buildWidgetProps(buildUnlinkedWidgetContent()[name]));
      })
      .catch(reportUnexpectedError);
  }

  return {
    async showContent(content) {
      for (const { name, nativeWidget } of widgets) nativeWidget.updateSnapshot(buildWidgetProps(content[name]));
    },
  };
}
