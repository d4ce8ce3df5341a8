import type { ReactNode } from "react";

import type { ReportFreshness } from "../../hooks/Report/useReportFreshness";
import { Banner } from "../Common/Banner";

interface FreshnessBannerProps {
  freshness: ReportFreshness;
  /** The button that generates the report again. */
  children: ReactNode;
}

const BANNERS = {
  recordsChanged: {
    tone: "warning",
    icon: "time",
    title: "Records have changed since this report was generated",
  },
  trackChanged: {
    tone: "secondary",
    icon: "boat",
    title: "The track has changed since this report was generated",
  },
} as const;

export function FreshnessBanner({ freshness, children }: FreshnessBannerProps) {
  return freshness === "current" ? null : <Banner {...BANNERS[freshness]}>{children}</Banner>;
}
