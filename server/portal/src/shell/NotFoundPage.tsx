import type { ReactNode } from "react";
import { PageHeader } from "../components/PageHeader.tsx";
import { NotFoundState } from "../components/states.tsx";

export function NotFoundPage(): ReactNode {
  return (
    <>
      <PageHeader title="Page not found" />
      <NotFoundState />
    </>
  );
}
