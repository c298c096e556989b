import type { ColorName } from '@/theme/palette';

/** Text is already translated and formatted: a widget is drawn outside the app, sometimes while it is not running. */
export interface WidgetFrame {
  title: string;
  /** When the data was current, such as "as of 14:32". */
  timeText: string;
  url: string;
  /** Shown in place of missing data. */
  notice: string;
}

interface WidgetStatus {
  text: string;
  color: ColorName;
}

export interface QuickDialWidget extends WidgetFrame {
  members: {
    name: string;
    firstName: string;
    initials: string;
    extensionNumber: string;
    status: WidgetStatus;
    url: string;
  }[];
}

export interface LeadsWidget extends WidgetFrame {
  countText: string;
  countLabel: string;
  leads: { name: string; sourceText: string; timeText: string; url: string }[];
}

export interface VisitorsWidget extends WidgetFrame {
  countText: string;
  status: WidgetStatus;
}

/** The keys are the widgets' names in app.json. No value is null, because iOS stores them as a property list. */
export interface WidgetContent {
  QuickDial: QuickDialWidget;
  Leads: LeadsWidget;
  Visitors: VisitorsWidget;
}

export interface WidgetServices {
  /** Stores `content` and redraws the widgets on the home screen. */
  showContent(content: WidgetContent): Promise<void>;
}
