import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { LeadsWidget, QuickDialWidget, VisitorsWidget, WidgetFrame } from '@/services/widgets';
import type { ColorScheme, Palette } from '@/theme/palette';

export interface IosWidgetProps {
  widget?: WidgetFrame & Partial<QuickDialWidget & LeadsWidget & VisitorsWidget>;
  /** `avatars` is in the order of `widget.members`. */
  schemes?: Record<ColorScheme, { colors: Palette; avatars: { text: string; fill: string }[] }>;
}

/**
 * Draws any of the three widgets. Babel turns this function into a string that the widget extension evaluates, so it
 * can use no import except the SwiftUI components and modifiers, and no function declared outside it.
 */
export function IosWidgetLayout({ widget, schemes }: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  // The widget gallery renders a placeholder without props.
  if (!widget || !schemes)
    return <Image systemName="phone.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  const { colors, avatars } = schemes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';

  const renderText = (
    text: string,
    color: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold' = 'regular',
  ) => <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>;

  const members = (widget.members ?? []).map((member, index) => (
    <Link key={member.url} destination={member.url}>
      <VStack spacing={3} modifiers={[frame({ maxWidth: 200 })]}>
        <VStack
          modifiers={[
            frame({ width: 52, height: 52 }),
            background(avatars[index]?.fill ?? colors.raised),
            clipShape('circle'),
          ]}
        >
          {renderText(member.initials, avatars[index]?.text ?? colors.text, 18, 'semibold')}
        </VStack>
        {renderText(`${member.firstName} ${member.extensionNumber}`, colors.text, 12)}
        {renderText(`● ${member.status.text}`, colors[member.status.color], 11)}
      </VStack>
    </Link>
  ));

  const leads = (widget.leads ?? []).map((lead) => (
    <Link key={lead.url} destination={lead.url}>
      <HStack spacing={6} modifiers={[frame({ height: 34 })]}>
        {renderText(lead.name, colors.text, 14)}
        <Spacer />
        {renderText(`${lead.sourceText}  ${lead.timeText}`, colors.textSupporting, 11)}
      </HStack>
    </Link>
  ));

  const time = renderText(widget.timeText, colors.textFaint, 11);
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(colors.page, 'widget'), widgetURL(widget.url)]}
    >
      <HStack spacing={6}>
        <Image systemName="phone.fill" size={12} color={colors.accent} />
        {renderText(widget.title, colors.text, 12, 'semibold')}
        <Spacer />
        {isSmall ? null : time}
      </HStack>
      <Spacer />
      <HStack spacing={20}>
        {widget.countText ? (
          <VStack alignment="leading" spacing={0}>
            {renderText(widget.countText, widget.status ? colors.text : colors.accentText, 44, 'bold')}
            {widget.status
              ? renderText(`● ${widget.status.text}`, colors[widget.status.color], 12)
              : renderText(widget.countLabel ?? '', colors.textSupporting, 12)}
          </VStack>
        ) : null}
        {members.length > 0 ? <HStack spacing={4}>{members}</HStack> : null}
        {leads.length > 0 ? <VStack spacing={0}>{leads}</VStack> : null}
        {widget.notice ? (
          <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.textSupporting)]}>{widget.notice}</Text>
        ) : null}
      </HStack>
      <Spacer />
      {isSmall ? time : null}
    </VStack>
  );
}
