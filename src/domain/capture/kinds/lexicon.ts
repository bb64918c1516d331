/** Word lists, lower-case and without diacritics, as regular expression sources. */

function buildWordPattern(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** English has no imperative ending, so the verbs of errands are listed. */
export const ENGLISH_ACTION = buildWordPattern(`
  add adjust answer apply arrange ask assemble attend back backup bake bathe book borrow bring brush buy call cancel
  carry change charge chase check choose clean clear close collect complete confirm contact cook copy cut declutter
  decorate defrost deliver deposit do donate download draft drive drop dry dust eat edit email empty enroll exchange
  exercise feed fetch figure file fill find finish fix fold follow get give go grab hang haul help hire hoover install
  invite iron issue jog learn leave list load lock look mail make measure meditate meet mend message mop move mow
  order organi[sz]e pack paint pay phone pick pickup plan plant polish post practi[cs]e prep prepare print prune pull
  purchase put rake read rearrange rebook recycle redo refill register remove renew reorder repair replace reply repot
  reschedule research reserve reset respond restock return review revise ring rsvp run scan schedule scrub see sell
  send service set setup sew shave ship shop shred sign sort spray start stop study submit swap sweep take talk tell
  text thank throw tidy transfer trim try turn unload unpack unsubscribe update upgrade upload vacuum verify visit
  vote approve attach chop clip drain edge fertili[sz]e fax flip hem hook inspect
  label lay log mulch notify patch pressure process reach redeem refinish request restring rotate salt seal shovel
  snake stain steam store strip tape test thaw tighten touch troubleshoot type unclog wax winteri[sz]e walk wash watch water weed wipe work wrap write delete create build finali[sz]e invoice defrag descale
`);

/** Words that end like a Spanish infinitive, with or without a pronoun, and are not one. */
const INFINITIVE_LOOKALIKE = buildWordPattern(`
  alquiler lugar hogar mujer placer ayer cualquier primer tercer taller azucar bar mar par militar celular collar dolar
  familiar solar oscar javier pilar omar cesar edgar itziar ester esther amir samir nasir peter roger oliver xavier
  walter alexander jennifer heather amber carlos carla karla marla charla perla parte arte suerte muerte fuerte firme
  car star year dear near far her their our air hair chair after never ever other another either under over better
  dinner winter summer water paper computer printer boiler breaker router number mother father brother sister daughter
  weather power order super calendar guitar sugar wonder whatever whoever whenever however neither together charger
  manager teacher partner plumber newsletter timer filter shower freezer dryer heater letter corner poker soccer beer
  september october november december anger character laughter fear war remember consider grammar regular popular
`);

const ENGLISH_SPELLING = '[a-z]*(?:w|k|gh|th|sh|ph|ou|tt|pp|ss|mm|dd|ff)';

export const SPANISH_INFINITIVE = `(?!${INFINITIVE_LOOKALIKE}\\b|${ENGLISH_SPELLING})(?:ir|[a-z]+(?:ar|er|ir))(?:me|te|se|nos|les?|l[oa]s?){0,2}`;

export const ACTION_VERB = `(?:${ENGLISH_ACTION}|${SPANISH_INFINITIVE})`;

export const RELATION = buildWordPattern(`
  wife husband partner girlfriend boyfriend fiancee? sister brother cousin aunt auntie uncle niece nephew son daughter
  kids grandma grandpa mother father friend neighbou?r colleague coworker boss manager classmate roommate flatmate
  god(?:son|daughter|mother|father) grand(?:son|daughter|mother|father) mentor tutor intern nanny owner
  ahijad[oa] madrina padrino niet[oa] yerno nuera caser[oa] socio socia portero monitora?
  client guy woman man lady teacher coach babysitter landlady recruiter accountant hairdresser barber contact
  espos[oa] marido mujer pareja novi[oa] herman[oa] prim[oa] ti[oa] sobrin[oa] hij[oa]s? abuel[oa] madre padre
  cunad[oa] suegr[oa] amig[oa] vecin[oa] companer[oa] colega jef[ea] client[ea] chic[oa] senora? profe profesora?
  entrenadora? peluquer[oa] gestora? duen[oa] contacto
`);

/** Words that open a sentence and so are capitalised without being a name. */
export const SENTENCE_OPENER = buildWordPattern(`
  the a an this that these those my our your his her their its it i we you he she they there here what when where why
  how who whoever which if as at in on of to for from by with without and but or so no not do don all every each some
  any one only never always nothing everything everyone everybody nobody someone something today tomorrow yesterday
  last next new good great be is are was let just maybe even most many much more both after before sometimes please
  el la los las lo un una unos unas este esta esto ese esa eso aquel mi mis tu tus su sus nuestr[oa] yo me te se nos
  le les al del de en con sin por para y o pero si ni ya que quien quienes cuando donde como cada todo toda todos
  todas nada nadie nunca siempre solo hay es son mas muy hoy ayer manana anoche ningun ninguna mucho muchos algunos
`);

/** What aphorisms are about. */
export const ABSTRACT_NOUN = buildWordPattern(`
  life love truth wisdom wise fools? happiness happy success failure courage fear hope faith mind soul heart
  world men man mankind human knowledge freedom dreams? destiny fate virtue character greatness opportunit(?:y|ies)
  imagination beauty peace patience kindness friendship experience nature future power thoughts? spirit joy purpose
  oneself yourself ourselves himself others possibilit(?:y|ies) mistakes? journey change art genius god enemy
  people goals? strength wonder passion attitude adversity excellence effort knowing living
  vida amor verdad sabiduria sabios? necios? tontos? felicidad feliz exito fracaso miedo esperanza fe alma corazon
  mundo hombres? humanidad humanos? libertad suenos destino virtud belleza paz paciencia amistad experiencia
  naturaleza pensamientos? espiritu muerte dios arte genio razon inteligencia ignorancia justicia mentiras? enemigos?
  ciencia historia politica guerra fortuna conciencia pasion silencio mujeres tiempo dinero poder pueblo
`);

/** What errands and household notes are about, and aphorisms are not. */
export const EVERYDAY_NOUN = buildWordPattern(`
  car bike bus train flight tyres? tires? bank mortgage rent bills? invoice insurance tax(?:es)? receipts? refund order
  parcel package delivery post mail email phone laptop printer wifi charger battery boiler fridge oven dishwasher
  washer dryer sink tap toilet shower kitchen bathroom bedroom garage fence roof plumber mechanic landlord dentist doctor
  vet pharmacy prescription pills? sore headache gym office meeting library shop store supermarket restaurant hotel
  pizza coffee lunch dinner milk groceries laundry bins? trash tickets? passport weekend kids mum mom dad
  coche bici autobus tren vuelo ruedas? banco hipoteca alquiler facturas? recibos? pedido paquete correo movil
  portatil impresora cargador bateria caldera nevera horno lavadora lavavajillas grifo ducha cocina bano garaje
  fontanero mecanico taller dentista veterinario farmacia pastillas? gimnasio oficina reunion tienda super
  supermercado restaurante cafe cena leche basura billetes? pasaporte finde cole mama
`);

/** The words of programming exercises and product pitches. */
export const SOFTWARE_TERM = buildWordPattern(`
  strings? integers? arrays? digits? binary decimal database url html css json csv regex api gui algorithms? parser
  subclass(?:es)? methods? functions? variables? pixels? nth sequence input output validates? generates? calculates?
  converts? simulates? computes? displays? given random(?:ly)?
`);

/** Things that people think of making. */
export const INVENTION = buildWordPattern(`
  apps? application program tool website site platform service game bot slackbot extension plugin widget podcast blog
  newsletter startup business marketplace subscription series documentary novel story generator tracker simulator
  essay video film book zine festival shop cafe truck kit library map quiz algorithm simulation browser engine
  calculator converter manager editor viewer clone dashboard system utility device feature mode channel club course
  aplicacion programa herramienta web plataforma servicio juego videojuego negocio suscripcion serie documental
  novela cuento relato articulo red canal curso taller tienda mapa sistema funcion modo boletin corto
`);

export const CURRENCY_WORD = buildWordPattern(`
  euros? eur dollars? bucks dolares usd pounds quid libras gbp pesos soles
`);

/** What a speaker says before the entry itself, repeated: "ok so", "bueno pues". */
export const FILLER_WORDS = `(?:${buildWordPattern('um+ uh+ erm? oh ok okay so hey also please bueno pues oye vale eh+ ah che porfa')},? )*`;

/** Often quoted. A name with no capital is otherwise no sign of an author. */
export const QUOTED_AUTHOR = buildWordPattern(`
  aristotle aristoteles platon socrates seneca epictetus epicteto aurelius aurelio confucius confucio buddha
  buda tzu rumi shakespeare cervantes quevedo gracian goethe voltaire nietzsche kafka camus tolstoy dostoevsky wilde
  twain emerson thoreau hemingway orwell tolkien austen woolf angelou einstein darwin edison feynman sagan picasso
  gandhi mandela churchill lincoln roosevelt borges cortazar neruda machado lorca unamuno benedetti galeano kahlo
`);

/** What has a name without being a person. */
export const NAMED_THING = buildWordPattern(`
  restaurant bar cafe hotel shop place street village beach book film movie series show song album band wine app brand
  restaurante sitio tienda calle pueblo playa libro pelicula peli serie cancion disco grupo vino aplicacion marca
`);

/** What is said of a person: tastes, work, family, health. */
export const PERSONAL_PREDICATE = buildWordPattern(`
  likes loves hates prefers enjoys collects plays speaks knows supports drinks eats teaches studies works lives runs
  owns uses wants turns moved married retired graduated grew used doesn't can't born allergic vegan
  vegetarian pregnant birthday engaged started does
  prefiere odia colecciona toca juega habla conoce estudia trabaja vive cumple cumpleanos cumple alergic[oa] vegan[oa]
  vegetarian[oa] celiac[oa] embarazada mudo caso nacio jubil[a-z]+ gusta gustan encanta encantan bebe come acaba
  dirige lleva cambio tuvo empezo hace da corre
`);
