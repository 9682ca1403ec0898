export const DELIVERY_REPORT_PATH = '/kannel/delivery-reports';

/** Kannel's report types. They are also the bits of `dlr-mask`. */
export const REPORT_TYPE = { delivered: 1, undelivered: 2, rejectedByCarrier: 16 };

export const FAILURE_REPORT_MASK = REPORT_TYPE.undelivered | REPORT_TYPE.rejectedByCarrier;

/** Returns null for an intermediate report, such as "accepted by the carrier". */
export function getReportedState(reportType: number): 'delivered' | 'failed' | null {
  if (reportType === REPORT_TYPE.delivered) {
    return 'delivered';
  }
  return (reportType & FAILURE_REPORT_MASK) === 0 ? null : 'failed';
}
