import type { ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { LeadsWidget, QuickDialWidget, VisitorsWidget, WidgetContent, WidgetFrame } from '@/services/widgets';
import { BRAND_MARK_PATHS, BRAND_MARK_VIEW_BOX } from '@/theme/brandMark';
import { applyAlpha, getIdentityColor, THEMES, type Theme } from '@/theme/palette';

// The library calls these components as plain functions, so they can use no hooks, context or fragments.

const openUrl = (uri: string) => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });

function Label({
  text,
  color,
  maxLines = 1,
  ...style
}: Omit<TextWidgetStyle, 'color'> & { text: string; color: string; maxLines?: number }) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontSize: 12, color: color as HexColor, ...style }}
    />
  );
}

function Frame({
  widget,
  theme: { colors },
  hasTimeBelow,
  children,
}: {
  widget: WidgetFrame;
  theme: Theme;
  hasTimeBelow?: boolean;
  children: ReactNode;
}) {
  const mark = `<svg viewBox="${BRAND_MARK_VIEW_BOX}"><path fill="${colors.accent}" fill-rule="evenodd" d="${BRAND_MARK_PATHS.join('')}"/></svg>`;
  const time = <Label text={widget.timeText} color={colors.textFaint} fontSize={11} />;
  return (
    <FlexWidget
      {...openUrl(widget.url)}
      accessibilityLabel={widget.title}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 22,
        backgroundColor: colors.page as HexColor,
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget svg={mark} style={{ width: 16, height: 16, marginRight: 6 }} />
        <FlexWidget style={{ flex: 1 }}>
          <Label text={widget.title} color={colors.text} fontWeight="600" />
        </FlexWidget>
        {!hasTimeBelow && time}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flex: 1, flexDirection: 'row', alignItems: 'center' }}>
        {children}
        {widget.notice && <Label text={widget.notice} color={colors.textSupporting} fontSize={13} maxLines={3} />}
      </FlexWidget>
      {hasTimeBelow && time}
    </FlexWidget>
  );
}

function renderQuickDial(widget: QuickDialWidget, theme: Theme) {
  return (
    <Frame widget={widget} theme={theme}>
      {widget.members.map(({ name, firstName, initials, extensionNumber, status, url }) => {
        const color = getIdentityColor(theme, name);
        const backgroundColor = applyAlpha(color, theme.avatarAlpha) as HexColor;
        return (
          <FlexWidget
            key={url}
            {...openUrl(url)}
            accessibilityLabel={`${name}, ${status.text}`}
            style={{ width: 0, flex: 1, alignItems: 'center' }}
          >
            <FlexWidget
              style={{
                width: 48,
                height: 48,
                borderRadius: 24,
                alignItems: 'center',
                justifyContent: 'center',
                backgroundColor,
              }}
            >
              <Label text={initials} color={color} fontSize={17} fontWeight="600" />
            </FlexWidget>
            <Label text={`${firstName} ${extensionNumber}`} color={theme.colors.text} marginTop={6} />
            <Label text={`● ${status.text}`} color={theme.colors[status.color]} fontSize={11} />
          </FlexWidget>
        );
      })}
    </Frame>
  );
}

function renderLeads(widget: LeadsWidget, theme: Theme) {
  const { colors } = theme;
  return (
    <Frame widget={widget} theme={theme}>
      <FlexWidget
        {...openUrl(widget.url)}
        accessibilityLabel={`${widget.countText} ${widget.countLabel}`}
        style={{ marginRight: widget.countText ? 24 : 0 }}
      >
        <Label text={widget.countText} color={colors.accentText} fontSize={40} fontWeight="700" />
        <Label text={widget.countLabel} color={colors.textSupporting} />
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: widget.leads.length > 0 ? 1 : 0 }}>
        {widget.leads.map(({ name, sourceText, timeText, url }) => (
          <FlexWidget
            key={url}
            {...openUrl(url)}
            accessibilityLabel={`${name}, ${sourceText}`}
            style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingVertical: 7 }}
          >
            <FlexWidget style={{ width: 0, flex: 1 }}>
              <Label text={name} color={colors.text} fontSize={14} fontWeight="500" />
            </FlexWidget>
            <Label text={`${sourceText}  ${timeText}`} color={colors.textSupporting} fontSize={11} marginLeft={6} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </Frame>
  );
}

function renderVisitors(widget: VisitorsWidget, theme: Theme) {
  const { countText, status } = widget;
  return (
    <Frame widget={widget} theme={theme} hasTimeBelow>
      {countText && (
        <FlexWidget {...openUrl(widget.url)} accessibilityLabel={`${countText} ${status.text}`}>
          <Label text={countText} color={theme.colors.text} fontSize={40} fontWeight="700" />
          <Label text={`● ${status.text}`} color={theme.colors[status.color]} />
        </FlexWidget>
      )}
    </Frame>
  );
}

export function renderAndroidWidget(name: string, content: WidgetContent): WidgetRepresentation {
  function renderInTheme(theme: Theme) {
    if (name === 'QuickDial') return renderQuickDial(content.QuickDial, theme);
    return name === 'Leads' ? renderLeads(content.Leads, theme) : renderVisitors(content.Visitors, theme);
  }
  return { light: renderInTheme(THEMES.light), dark: renderInTheme(THEMES.dark) };
}
