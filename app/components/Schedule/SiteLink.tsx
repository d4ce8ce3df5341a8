import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useLandingSite } from "../../hooks/Sites/useLandingSites";
import { ItemLink } from "./ItemLink";

interface SiteLinkProps {
  siteId: string | undefined;
}

/** Renders nothing if this device has no site with `siteId`. */
export function SiteLink({ siteId }: SiteLinkProps) {
  const navigation = useAppNavigation();
  const site = useLandingSite(siteId);
  if (!site) return null;
  return (
    <ItemLink
      icon="location"
      label={`About ${site.name}`}
      onPress={() => navigation.navigate("LandingSiteDetail", { siteId: site.id })}
    />
  );
}
