import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  DateRangeSchema,
  DateSchema,
  IdSchema,
  InstantSchema,
  NameCursorSchema,
  SearchSchema,
} from '../../http/schemas.js';

export const FiguresSchema = z
  .object({
    workedMin: z.int(),
    breakMin: z.int(),
    regularMin: z.int().openapi({ description: 'workedMin less overtimeMin.' }),
    overtimeMin: z.int().openapi({ description: 'dailyOvertimeMin plus weeklyOvertimeMin.' }),
    dailyOvertimeMin: z.int(),
    weeklyOvertimeMin: z.int(),
    plannedMin: z.int().openapi({
      description: 'Published shifts that have started, less unpaid breaks. 0 unless type is attendance.',
    }),
    workedDayCount: z.int(),
    lateDayCount: z.int(),
    absenceCount: z.int().openapi({ description: 'Missed shifts: sick, leave, unexcused and undecided.' }),
    sickCount: z.int(),
    leaveCount: z.int(),
    unexcusedCount: z.int(),
    undecidedCount: z.int(),
    approvedDayCount: z.int(),
    unresolvedDayCount: z
      .int()
      .openapi({ description: 'Days that are unapproved, or have an open exception or a pending request.' }),
    openExceptionCount: z.int(),
  })
  .openapi('ReportFigures');
export type Figures = z.infer<typeof FiguresSchema>;
export type FigureKey = keyof Figures;

const ReportFilterSchema = DateRangeSchema.safeExtend({
  type: z.enum(['hours', 'overtime', 'attendance']).openapi('ReportType'),
  teamId: IdSchema.optional(),
  userId: IdSchema.optional(),
});
export type ReportFilter = z.infer<typeof ReportFilterSchema>;

export const ExportQuerySchema = ReportFilterSchema.safeExtend({
  groupBy: z
    .enum(['employee', 'day'])
    .openapi('ReportGrouping', { description: 'Defaults to employee.' })
    .optional(),
});
export type ExportQuery = z.infer<typeof ExportQuerySchema>;

export const ReportQuerySchema = ExportQuerySchema.safeExtend({
  sortBy: FiguresSchema.keyof()
    .openapi('ReportFigureKey', { description: 'Without it, rows sort by name and date.' })
    .optional(),
  order: z.enum(['asc', 'desc']).openapi('ReportSortOrder').optional(),
  ...createPageQueryShape(z.tuple([z.int32(), ...NameCursorSchema.def.items, DateSchema])),
});
export type ReportQuery = z.infer<typeof ReportQuerySchema>;

const EmployeeSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    active: z.boolean(),
    employeeNumber: z.string().nullable(),
    jobTitle: z.string().nullable(),
    department: z.string().nullable(),
    contractHoursWeek: z.number().nullable(),
  })
  .openapi('ReportEmployee');

const RowDateSchema = z.iso.date().nullable().openapi({ description: 'Null unless groupBy is day.' });

const OverviewSchema = z
  .object({
    totals: FiguresSchema,
    days: z.array(z.object({ date: z.iso.date(), figures: FiguresSchema }).openapi('ReportDay')),
    lockedDates: z.array(z.iso.date()),
    employee: allowNull(EmployeeSchema),
  })
  .openapi('ReportOverview');

export const ReportPageSchema = z
  .object({
    items: z.array(
      z
        .object({
          userId: z.uuid(),
          displayName: z.string(),
          active: z.boolean(),
          date: RowDateSchema,
          figures: FiguresSchema,
        })
        .openapi('ReportRow'),
    ),
    nextCursor: z.string().nullable(),
    overview: allowNull(OverviewSchema).openapi({
      description: 'Covers all rows. Null after the first page.',
    }),
  })
  .openapi('ReportPage');

const ExportRowSchema = z
  .object({ employee: EmployeeSchema, date: RowDateSchema, figures: FiguresSchema })
  .openapi('ReportExportRow');
export type ExportRow = z.infer<typeof ExportRowSchema>;

export const ReportExportSchema = z
  .object({
    rows: z.array(ExportRowSchema),
    totals: FiguresSchema,
    lockedDates: z.array(z.iso.date()),
    exportedAt: InstantSchema,
  })
  .openapi('ReportExport');

export const ReportCsvSchema = z.object({ fileName: z.string(), content: z.string() }).openapi('ReportCsv');

export const EmployeeQuerySchema = z.object({
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type EmployeeQuery = z.infer<typeof EmployeeQuerySchema>;

export const EmployeeOptionPageSchema = createPageSchema(
  'ReportEmployeeOptionPage',
  z
    .object({
      id: z.uuid(),
      displayName: z.string(),
      active: z.boolean(),
      employeeNumber: z.string().nullable(),
    })
    .openapi('ReportEmployeeOption'),
);

export const TeamOptionPageSchema = createPageSchema(
  'ReportTeamPage',
  z.object({ id: z.uuid(), name: z.string() }).openapi('ReportTeam'),
);
