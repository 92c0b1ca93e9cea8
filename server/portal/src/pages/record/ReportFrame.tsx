import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { Logo } from "../../components/Logo.tsx";
import classes from "./print.module.css";

const SIGNATURE_LABELS = ["Technician’s signature", "Customer’s signature", "Date"];

interface ReportFrameProps {
  evaluation: Schemas["Evaluation"];
  children: ReactNode;
}

/** Adds the letterhead, the disclaimer and the signature lines around a record. They appear in print only. */
export function ReportFrame({ evaluation, children }: ReportFrameProps): ReactNode {
  const { id, recordNumber, store, offerAmount } = evaluation;
  return (
    <div className={classes.report}>
      {/* Page margin boxes cannot read the document, so the footer's record number is written into a rule. */}
      <style>{`@page report { @bottom-left { content: "Gradebench · No. ${recordNumber} · Record ID ${id}"; } }`}</style>
      <div className={classes.letterhead}>
        <Logo size={30} />
        <div>
          <Text fw={600}>Device evaluation report</Text>
          <Text size="sm" c="dimmed">
            {store.name} · Time zone {store.timeZone.replaceAll("_", " ")}
          </Text>
        </div>
      </div>
      {children}
      <div className={classes.closing}>
        <Text size="sm" c="dimmed">
          {offerAmount === null
            ? "This report records a technician’s observations. It is not an offer, a receipt or proof of purchase."
            : "This report records a technician’s observations and an offer. It is not a receipt or proof of purchase."}
        </Text>
        <div className={classes.signatures}>
          {SIGNATURE_LABELS.map((label) => (
            <span key={label}>{label}</span>
          ))}
        </div>
      </div>
    </div>
  );
}
